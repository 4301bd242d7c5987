import type { FormResult, Problems } from '@fanleaf/shared/common/form-reader'
import { useEffect, useRef, useState } from 'react'
import type { UseCase } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'
import { useSettled } from '@/hooks/useSettled'
import { useProblemText } from '@/i18n/useProblemText'
import { useTranslation } from '@/i18n/useTranslation'

export interface FormOptions<Draft, Value, Result> {
  initial: () => Draft
  /** The pure rule that turns a draft into a value, or into problems. */
  read: (draft: Draft) => FormResult<Value>
  /** Fields whose change alone isn't worth a question on leaving. */
  trivial?: readonly (keyof NoInfer<Draft>)[]
  save: (value: Value) => UseCase<Result>
  onSaved: (result: Result) => void
}

/** What a form's frame needs to know. */
export interface Submission {
  submit: () => void
  isSaving: boolean
  isDirty: boolean
  failure: string | undefined
}

export interface Form<Draft> extends Submission {
  draft: Draft
  patch: (fields: Partial<Draft>) => void
  /** Changes fields in a way that doesn't count as the grower's edit. */
  prefill: (fields: Partial<Draft>) => void
  /** The props that tie a field to its error and to focus. */
  field: (name: string) => {
    error: string | undefined
    ref: (input: FormInput | null) => void
  }
  /** Those props, and the value and setter of one field of the draft. */
  bind: <Key extends keyof Draft & string>(
    key: Key
  ) => ReturnType<Form<Draft>['field']> & {
    value: Draft[Key]
    onChange: (value: Draft[Key]) => void
  }
}

export interface FormInput {
  focus: () => void
  /** Half a date reaches the draft as no date, so the field has to be asked. */
  isHalfTyped?: () => boolean
}

// Long enough that "0" on the way to "0.5" raises no error.
const TYPING_PAUSE_MS = 700

export function useForm<Draft, Value, Result>(
  options: FormOptions<Draft, Value, Result>
): Form<Draft> {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const [initial, setInitial] = useState(options.initial)
  const [draft, setDraft] = useState(initial)
  const [wasSubmitted, setSubmitted] = useState(false)
  const [saveFailure, setSaveFailure] = useState<string>()
  const [halfTyped, setHalfTyped] = useState<{ name: string; draft: Draft }>()
  const [inputs] = useState(() => new Map<string, FormInput | null>())
  const [refused, setRefused] = useState<readonly string[]>([])
  // A ref, because a double tap lands before the next render.
  const isTaken = useRef(false)

  const { value, problems: ofDraft } = options.read(draft)
  const problems: Problems =
    halfTyped?.draft === draft
      ? { ...ofDraft, [halfTyped.name]: { code: 'noDate' } }
      : ofDraft
  const faulty = Object.keys(problems)
  const mistyped = faulty.filter((name) => problems[name]?.code !== 'required')
  const longMistyped = useSettled(mistyped.join(), TYPING_PAUSE_MS)?.split(',')

  // After the render that draws the errors, and may bring the field itself.
  useEffect(() => {
    refused
      .map((name) => inputs.get(name))
      .find(Boolean)
      ?.focus()
  }, [refused, inputs])

  const command = useCommand(options.save, {
    onDone: options.onSaved,
    onFail: (message) => {
      isTaken.current = false
      setSaveFailure(message)
    },
  })

  const essence = (state: Draft) =>
    JSON.stringify(state, (key, part) =>
      options.trivial?.includes(key as keyof Draft) ? undefined : part
    )
  const patch = (fields: Partial<Draft>) =>
    setDraft((old) => ({ ...old, ...fields }))
  const errorOf = (name: string) => {
    const problem = problems[name]
    return problem && (wasSubmitted || longMistyped?.includes(name))
      ? problemText(problem)
      : undefined
  }
  const field: Form<Draft>['field'] = (name) => ({
    error: errorOf(name),
    ref: (input) => void inputs.set(name, input),
  })

  return {
    draft,
    patch,
    prefill(fields) {
      setInitial((old) => ({ ...old, ...fields }))
      patch(fields)
    },
    field,
    bind: (key) => ({
      ...field(key),
      value: draft[key],
      onChange: (next) => setDraft((old) => ({ ...old, [key]: next })),
    }),
    isSaving: command.isPending,
    isDirty: essence(draft) !== essence(initial),
    failure:
      wasSubmitted && faulty.length > 0 ? t('common.checkFields') : saveFailure,
    submit() {
      if (isTaken.current) return
      setSubmitted(true)
      setSaveFailure(undefined)
      for (const [name, input] of inputs) {
        if (!input?.isHalfTyped?.()) continue
        setHalfTyped({ name, draft })
        return setRefused([name])
      }
      setHalfTyped(undefined)
      if (value === undefined) return setRefused([...faulty])
      isTaken.current = true
      command.mutate(value)
    },
  }
}
