import type { KeyboardEvent } from 'react'
import type { Role } from 'react-native'

const CHOICES: readonly Role[] = ['radio', 'checkbox', 'switch', 'tab']

function moveInGroup(event: KeyboardEvent<HTMLElement>) {
  const { role } = event.currentTarget
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]')
  if (!group) return
  const choices = [...group.querySelectorAll<HTMLElement>(`[role=${role}]`)]
  const at = choices.indexOf(event.currentTarget)
  const to = {
    ArrowLeft: at - 1,
    ArrowUp: at - 1,
    ArrowRight: at + 1,
    ArrowDown: at + 1,
    Home: 0,
    End: -1,
  }[event.key]
  if (to === undefined) return
  event.preventDefault()
  const next = choices.at(to % choices.length)
  // As in ARIA's patterns, tabs and a toolbar's radios wait for Space or Enter.
  if (next?.ariaChecked === 'false' && !group.closest('[role=toolbar]'))
    next.click()
  // After the render, in which a field that the choice brings would take it.
  queueMicrotask(() => next?.focus())
}

function onChoiceKey(event: KeyboardEvent<HTMLElement>) {
  if (event.altKey || event.ctrlKey || event.metaKey) return
  if (event.key !== ' ') return moveInGroup(event)
  event.preventDefault()
  if (!event.repeat) event.currentTarget.click()
}

/** react-native-web gives Space to buttons alone, and arrow keys to nothing. */
export const choiceKeys = (role: Role) =>
  CHOICES.includes(role) ? onChoiceKey : undefined
