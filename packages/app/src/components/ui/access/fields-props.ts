import type { ComponentRef, ReactNode, RefObject } from 'react'
import type { ScrollView, TextInput, View } from 'react-native'

export type Scroller = ComponentRef<typeof ScrollView>
export type Typable = ComponentRef<typeof TextInput>

export interface FieldsProps {
  /** What the fields scroll in. */
  scroller: RefObject<Scroller | null>
  onSubmit: () => void
  children: ReactNode
}

/** Brings a refused field into view with its error, ready to be corrected. */
export type Reveal = (
  field: ComponentRef<typeof View>,
  input?: Typable | null
) => void
