import { memoryRepository } from '@test/stand-ins/memory-repository'
import { launch, repositoryOf, valuesOf } from '@test/stand-ins/stored-diary'
import * as Effect from 'effect/Effect'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { ROOT_KEY } from '@/services/store/format'
import { run, swept, twoGrows, unnamedKeys } from './harness'
import { operation, perform } from './operations'

const succeeds = (repository, what) =>
  run(Effect.isSuccess(perform(repository, what)))

async function viewOf(repository) {
  const photos = await run(repository.listPhotosInUse)
  const { plants, digests } = await run(repository.getOutline)
  return {
    photos,
    digests: plants.map(({ id }) => digests.get(id)),
    diary: await run(repository.readAll),
  }
}

async function start() {
  const diary = twoGrows(210)
  const model = repositoryOf(memoryRepository(diary).layer)
  return { model, ...launch(await valuesOf(diary)) }
}

it('agrees with the stand-in on any run of writes, and leaves no litter', () =>
  fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 8 }), async (all) => {
      const { model, repository, values } = await start()
      for (const what of all) {
        expect(await succeeds(repository, what)).toBe(
          await succeeds(model, what)
        )
        expect(await viewOf(repository)).toEqual(await viewOf(model))
        expect(unnamedKeys(values)).toEqual([])
      }
      expect(await viewOf(launch(values).repository)).toEqual(
        await viewOf(model)
      )
    }),
    { numRuns: 50 }
  ))

it('holds the state before or after, whichever key write is the last', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operation, { minLength: 3, maxLength: 4 }),
      async (all) => {
        let { model, values } = await start()
        for (const what of all) {
          const before = await viewOf(model)
          await succeeds(model, what)
          const after = await viewOf(model)

          for (let allowed = 0; ; allowed++) {
            const dying = launch(new Map(values))
            let writes = 0
            dying.hooks.beforeWrite = () => {
              if (writes++ >= allowed) throw new Error('The app was killed')
            }
            const saved = await succeeds(dying.repository, what)
            const tookEffect = what === 'erase' ? allowed > 0 : saved

            const reopened = launch(dying.values)
            expect(await viewOf(reopened.repository)).toEqual(
              tookEffect ? after : before
            )
            await run(swept(reopened.repository))
            if (reopened.values.has(ROOT_KEY))
              expect(unnamedKeys(reopened.values)).toEqual([])
            if (writes <= allowed) {
              values = dying.values
              break
            }
          }
        }
      }
    ),
    { numRuns: 20 }
  ))
