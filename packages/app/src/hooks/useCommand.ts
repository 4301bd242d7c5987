import { RuleError } from '@fanleaf/shared/common/problem'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { type UseCase, useRun } from '@/contexts/ServicesContext'
import { queryKeys } from '@/hooks/query-keys'
import { useProblemText } from '@/i18n/useProblemText'
import { useTranslation } from '@/i18n/useTranslation'
import { notifyFailed } from '@/utils/notify'

interface Options<Result> {
  /** Runs once the screens have the new data, even if the caller is gone. */
  onDone?: (result: Result) => void
  /** Takes the place of the toast that says what failed. */
  onFail?: (message: string, error: unknown) => void
}

/** A mutation over a use case that writes. */
export function useCommand<Input, Result>(
  command: (input: Input) => UseCase<Result>,
  { onDone, onFail = (message) => notifyFailed(message) }: Options<Result> = {}
) {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const client = useQueryClient()
  const run = useRun()

  return useMutation({
    mutationFn: (input: Input) => run(command(input)),
    onSuccess: async (result) => {
      // Invalidating would let a first read finish with what it saw before.
      await client.cancelQueries({
        queryKey: queryKeys.diary,
        predicate: ({ state }) => state.data === undefined,
      })
      await client.invalidateQueries({ queryKey: queryKeys.diary })
      // A screen opened later must not start from what is now out of date.
      client.removeQueries({ queryKey: queryKeys.diary, type: 'inactive' })
      onDone?.(result)
    },
    onError: (error) =>
      onFail(
        error instanceof RuleError
          ? problemText(error.problem)
          : t('common.couldNotSave'),
        error
      ),
  })
}
