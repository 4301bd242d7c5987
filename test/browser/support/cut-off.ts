/** Names the text in front that can't be read whole, however one scrolls. */
export const findCutOff = (page) =>
  page.evaluate(() => {
    const SLACK = 2
    const LEAST_SCROLL_HEIGHT = 160
    const LOOSE_UNIT =
      /\d (%|°[CF]|kPa|ppm|mS|µ?mol|ml|L|gal|g|oz|h|W|[MG]B)(?!\p{L})/u
    const front =
      [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body
    const faults = new Set()
    const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll'

    function faultOf(element, { left, right, top, bottom }) {
      let [checksX, checksY] = [true, true]
      for (let box = element; box; box = box.parentElement) {
        const style = getComputedStyle(box)
        const edge = box.getBoundingClientRect()
        if (scrolls(style.overflowX)) checksX = false
        if (scrolls(style.overflowY)) {
          checksY = false
          const isCapped = style.maxHeight !== 'none'
          if (
            !isCapped &&
            edge.height + SLACK <
              Math.min(box.scrollHeight, LEAST_SCROLL_HEIGHT)
          )
            return `only ${Math.round(edge.height)} px are left to scroll in`
        }
        const hasEdge =
          style.overflowX !== 'visible' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)'
        const beyond = Math.max(
          checksX ? Math.max(edge.left - left, right - edge.right) : 0,
          checksY ? Math.max(edge.top - top, bottom - edge.bottom) : 0
        )
        if (hasEdge && beyond > SLACK)
          return `“${(element.ariaLabel ?? element.textContent).slice(0, 30)}” sticks out by ${Math.round(beyond)} px`
      }
    }

    for (const element of front.querySelectorAll('*')) {
      if (
        !element.checkVisibility({
          visibilityProperty: true,
          opacityProperty: true,
        }) ||
        element.closest('[role=status], textarea')
      )
        continue
      const { top, bottom, left, right } = element.getBoundingClientRect()
      if (element.matches('button, input, [aria-checked], [role=tab]'))
        faults.add(faultOf(element, { top, bottom, left, right }))
      if ([...element.childNodes].some((node) => node instanceof Text)) {
        // Alone, the two part only where they can't fit a line.
        if (
          / .* /.test(element.textContent) &&
          LOOSE_UNIT.test(element.textContent)
        )
          faults.add(`“${element.textContent}” can break before its unit`)
        const range = new Range()
        range.selectNodeContents(element)
        const text = range.getBoundingClientRect()
        // A space at the end of a line hangs over the edge, unseen.
        const end = Math.min(
          text.right,
          Math.max(right, left + element.scrollWidth)
        )
        faults.add(
          faultOf(element, { top, bottom, left: text.left, right: end })
        )
        if (
          element.clientHeight &&
          element.scrollHeight > 1.3 * element.clientHeight
        )
          faults.add(`“${element.textContent.slice(0, 30)}” lacks lines`)
      }
      if (element.matches('[type^=date]')) {
        const twin = element.cloneNode()
        twin.style = 'position: fixed; width: max-content'
        document.body.append(twin)
        if (twin.offsetWidth > element.offsetWidth + SLACK)
          faults.add(`the date in “${element.ariaLabel}” doesn't fit`)
        twin.remove()
      }
      if (
        element.inputMode &&
        element.scrollWidth > element.clientWidth + SLACK
      )
        faults.add(`the number in “${element.ariaLabel}” doesn't fit`)
    }
    return [...faults].filter(Boolean)
  })
