/** Notes whatever slides, scales or scrolls by itself. The result takes the notes. */
export async function watchMotion(page) {
  const seen = new Set()
  await page.exposeFunction('noteMotion', (what) => seen.add(what))
  await page.addInitScript(() => {
    const note = (how, element) =>
      window.noteMotion(`“${element.textContent.slice(0, 30)}” ${how}`)

    for (const type of ['animationstart', 'transitionrun'])
      addEventListener(type, ({ target }) => {
        for (const { effect } of target.getAnimations()) {
          const places = effect
            .getKeyframes()
            .map(({ transform, top, left }) => [transform, top, left].join())
          if (new Set(places).size > 1) note('is animated', target)
        }
      })

    // A script's animation sets one transform after another, where a jump sets one.
    const steps = new WeakMap()
    new MutationObserver((changes) => {
      for (const { target } of changes) {
        const { transform } = target.style
        const now = performance.now()
        const earlier = steps.get(target) ?? []
        if (!transform || earlier[0]?.transform === transform) continue
        if (now - earlier[1]?.now < 200) note('moves', target)
        steps.set(target, [{ transform, now }, earlier[0]])
      }
    }).observe(document, { subtree: true, attributeFilter: ['style'] })

    const { scroll } = Element.prototype
    Element.prototype.scroll = function (...to) {
      if (to[0]?.behavior === 'smooth') note('scrolls', this)
      scroll.apply(this, to)
    }
  })
  return () => {
    const notes = [...seen]
    seen.clear()
    return notes
  }
}
