export const gate = {
  tagline: 'Your private grow diary',
  private: {
    title: 'Stays on this device',
    text: 'No account, no ads, no tracking.',
  },
  legal: {
    title: 'For adults growing legally at home',
    text: 'Follow the law where you live. Nothing is sold or brokered here.',
  },
  orientation: {
    title: 'For orientation only',
    text: 'Strain details are not medical or pharmaceutical advice.',
  },
  confirm: 'I am 18 or older',
  decline: 'I am under 18',
  blocked: {
    title: 'Fanleaf is for adults only',
    message: 'You must be at least 18 to use this app.',
  },
} as const
