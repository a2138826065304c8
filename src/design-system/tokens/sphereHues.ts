type SphereHue = readonly [highlight: string, midtone: string, shade: string];

const SILVER: SphereHue = ['#FFFFFF', '#D3D8E2', '#8D96A8'];

const sphereHues: Record<string, SphereHue> = {
  Violet: ['#F3E8FF', '#B99CFF', '#7561EE'],
  Sky: ['#EAFBFF', '#8FD3FF', '#5A9BFA'],
  Rose: ['#FFF0F5', '#FFABCB', '#EE6A9C'],
  Jade: ['#E8FFF3', '#7EDDAE', '#2BA273'],
  Gold: ['#FFFBE3', '#FFDC73', '#E3A320'],
  Indigo: ['#E8EAFF', '#8F98F7', '#4A48C9'],
  Peach: ['#FFF5EC', '#FFC8A8', '#FA9579'],
  Aqua: ['#EAFFFF', '#83E8F2', '#2BB3D4'],
  Lilac: ['#FCF4FF', '#DDBEF8', '#AE85E0'],
  Lime: ['#F9FFE5', '#C6EE7E', '#7CBD3A'],
  Ruby: ['#FFE8EC', '#F9839B', '#CC2B57'],
  Silver: SILVER,
  Amber: ['#FFF5DC', '#FFC680', '#F58E5C'],
  Coral: ['#FFF0EA', '#FFA595', '#F2626A'],
  Mint: ['#EEFFFA', '#87E8DE', '#3BB3A0'],
  Azure: ['#E8F5FF', '#7DBDFF', '#2F7DEB'],
  Plum: ['#F9E8FA', '#C78BD0', '#82409B'],
  Olive: ['#F8F9E2', '#C0C77C', '#7C8A3C'],
  Copper: ['#FFEEDF', '#E6A477', '#B15F38'],
  Teal: ['#E2FBFA', '#66C9C9', '#1B8791'],
  Crimson: ['#FFE7E5', '#F27C7F', '#B8233B'],
  Saffron: ['#FFF8DB', '#FFCB57', '#F08C1A'],
  Cobalt: ['#E5EDFF', '#7A9DF8', '#2649C9'],
  Orchid: ['#FFEEFD', '#EDA2EC', '#BE58CB'],
};

/** Returns the hue named by the first word of a handle or alias; silver for any other name. */
export function getSphereHue(name: string): SphereHue {
  return Object.entries(sphereHues).find(([hue]) => hue === name.split(' ')[0])?.[1] ?? SILVER;
}
