import type { FileSource } from '@fanleaf/shared/common/file-source'
import { round } from '@fanleaf/shared/common/round'
import { refused } from '@fanleaf/shared/sensor/errors'
import type { Answers } from '@fanleaf/shared/sensor/preview'
import type { ReadOutcome } from '@fanleaf/shared/sensor/read-file'
import { useEffect, useState } from 'react'
import { useRun } from '@/contexts/ServicesContext'
import { previewFile } from '@/services/sensors/preview-file'

/** Reads a file, and again after each answer. Unmounting stops it. */
export function useFileReading(
  file: FileSource,
  leafOffsetC: number | undefined
) {
  const run = useRun()
  const [answers, setAnswers] = useState<Answers>({})
  const [share, setShare] = useState(0)
  const [outcome, setOutcome] = useState<ReadOutcome>()

  useEffect(() => {
    const reading = new AbortController()
    const { signal } = reading
    const onProgress = (done: number) => setShare(round(done, 2))
    run(previewFile(file, { ...answers, leafOffsetC, onProgress }), { signal })
      .catch(() => refused({ code: 'unreadable' }))
      .then((result) => signal.aborted || setOutcome(result))
    return () => reading.abort()
  }, [run, file, answers, leafOffsetC])

  return {
    /** Undefined while the file is being read. */
    outcome,
    share,
    answers,
    onAnswer(more: Answers) {
      setOutcome(undefined)
      setShare(0)
      setAnswers({ ...answers, ...more })
    },
  }
}

export type Answering = Pick<
  ReturnType<typeof useFileReading>,
  'answers' | 'onAnswer'
>
