import { randomInt } from 'node:crypto';

// The app colours a person's sphere by the first word. Handles and aliases share no word, so an
// alias never leads to a profile.
const HANDLE_COLORS = toWords(
  'Amber Coral Mint Azure Plum Olive Copper Teal Crimson Saffron Cobalt Orchid',
);
const HANDLE_ANIMALS = toWords(`
  Lynx Otter Wren Badger Beaver Bison Camel Cheetah Condor Cougar Coyote Cricket Dingo Dolphin Eagle
  Egret Elk Ermine Ferret Gazelle Gecko Gibbon Giraffe Goose Hedgehog Ibex Iguana Impala Jackdaw
  Jaguar Kestrel Kiwi Lemur Leopard Llama Macaw Magpie Manatee Marmot Marten Meerkat Mink Moose
  Narwhal Newt Ocelot Octopus Oriole Osprey Parrot Pelican Penguin Plover Pony Quail Raccoon Salmon
  Sparrow Starling Stork Tapir Toucan Turtle Walrus Wombat Yak Zebra
`);
const ALIAS_COLORS = toWords('Violet Sky Rose Jade Gold Indigo Peach Aqua Lilac Lime Ruby Silver');
const ALIAS_ANIMALS = toWords(`
  Fox Heron Owl Hare Deer Seal Swan Wolf Bear Crane Dove Falcon Finch Hawk Koala Lark Moth Orca Panda
  Puffin Raven Robin Swift Tiger Whale Alpaca Bee Firefly Flamingo Kitten Lion Panther
`);

function toWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function pickWord(words: readonly string[]): string {
  return words[randomInt(words.length)] ?? '';
}

/** A random handle candidate with a suffix of `digitCount` digits, for when plain ones are taken. */
export function createHandle(digitCount: number): string {
  const words = `${pickWord(HANDLE_COLORS)} ${pickWord(HANDLE_ANIMALS)}`;
  return digitCount === 0
    ? words
    : `${words} ${randomInt(10 ** (digitCount - 1), 10 ** digitCount)}`;
}

/** Two session aliases that differ in both colour and animal. */
export function createAliasPair(): [string, string] {
  const color = pickWord(ALIAS_COLORS);
  const animal = pickWord(ALIAS_ANIMALS);
  const otherColor = pickWord(ALIAS_COLORS.filter((word) => word !== color));
  const otherAnimal = pickWord(ALIAS_ANIMALS.filter((word) => word !== animal));
  return [`${color} ${animal}`, `${otherColor} ${otherAnimal}`];
}
