import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import * as Predicate from 'effect/Predicate'
import { Directory } from 'expo-file-system'
import { Platform, Share } from 'react-native'
import {
  ExportError,
  FileExchange,
  type OutgoingFile,
  PickError,
} from '@/services/files/file-exchange'
import {
  fill,
  tryToDiscard,
  withScratchFile,
} from '@/services/files/native-files'
import { pickDocument } from '@/services/files/pick-document'
import { errand } from '@/services/lock/errand'

const cancelled = () =>
  new ExportError({ reason: 'cancelled', cause: undefined })

const share = ({ name, pieces }: OutgoingFile) =>
  withScratchFile(name, (file) =>
    Effect.gen(function* () {
      yield* fill(file, pieces)
      // The sheet reads the file until it closes.
      const { action } = yield* Effect.uninterruptible(
        Effect.tryPromise(() => Share.share({ url: file.uri }))
      )
      if (action === Share.dismissedAction) yield* cancelled()
    })
  )

const saveToFolder = ({ name, mimeType, pieces }: OutgoingFile) =>
  Effect.gen(function* () {
    const folder = yield* Effect.tryPromise({
      try: () => errand(() => Directory.pickDirectoryAsync()),
      catch: (cause) =>
        Predicate.hasProperty(cause, 'code') &&
        cause.code === 'ERR_PICKER_CANCELLED'
          ? cancelled()
          : cause,
    })
    yield* Effect.acquireUseRelease(
      Effect.try(() => folder.createFile(name, mimeType)),
      (file) => fill(file, pieces),
      (file, exit) =>
        exit._tag === 'Success' ? Effect.void : tryToDiscard(file)
    )
  })

export const DeviceFileExchange = Layer.succeed(FileExchange, {
  // On Android, `Share` takes text and no file.
  send: (file) =>
    Effect.mapError(
      Platform.OS === 'ios' ? share(file) : saveToFolder(file),
      (cause) =>
        cause instanceof ExportError
          ? cause
          : new ExportError({ reason: 'failed', cause })
    ),
  pick: Effect.tryPromise({
    try: pickDocument,
    catch: (cause) => new PickError({ cause }),
  }),
})
