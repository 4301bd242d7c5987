/** Lower case without accents, or the mark that stands for a lost one. */
export const folded = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\ufffd/g, '')
    .toLowerCase()
