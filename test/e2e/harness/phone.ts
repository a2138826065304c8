const PHONES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

function parsePhoneName(name = 'regular'): keyof typeof PHONES {
  if (name in PHONES) return name as keyof typeof PHONES;
  throw new Error(`PHONE must be one of ${Object.keys(PHONES).join(', ')}; received "${name}".`);
}

const phoneName = parsePhoneName(process.env.PHONE);

/** The screen size and safe-area insets that the PHONE environment variable selects. */
export const PHONE = { name: phoneName, ...PHONES[phoneName] };
