type Part = string | false | undefined

/** "Indoor · Coco · 3 plants", leaving out what is absent. */
export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ')

/** The same for a screen reader. */
export const spoken = (...parts: Part[]) => parts.filter(Boolean).join(', ')

export const sentences = (...parts: Part[]) => parts.filter(Boolean).join(' ')

/** Class names join the same way. */
export const cx = sentences
