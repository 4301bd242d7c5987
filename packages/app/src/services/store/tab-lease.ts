const NAME = 'fanleaf-diary'

/** A page that was just reloaded may hold its lock a moment longer. */
const HANDOVER_MS = 500

/**
 * Decides which browser tab may write. A Web Lock keeps a second tab out.
 * Plain http has no locks, so there the newest tab wins. Either way the winner
 * stores a token through `register`, and each write must find the one it gave.
 */
export function tabLease(register: (token: string) => Promise<string>) {
  const listeners = new Set<() => void>()
  let token: string | undefined
  let wasLost = false
  let claiming: Promise<boolean> | undefined
  let unlock: (() => void) | undefined

  function lose() {
    unlock?.()
    unlock = undefined
    if (token === undefined) return
    token = undefined
    wasLost = true
    for (const listener of [...listeners]) listener()
  }

  const lock = (options: LockOptions) =>
    new Promise<boolean>((resolve) => {
      let release: (() => void) | undefined
      navigator.locks
        .request(NAME, options, (granted) => {
          resolve(granted !== null)
          if (!granted) return undefined
          return new Promise<void>((done) => {
            release = unlock = done
          })
        })
        // Rejects when the wait runs out, and when the lock is stolen.
        .catch(() => {
          resolve(false)
          if (release && release === unlock) lose()
        })
    })

  async function win(steal: boolean) {
    if (!navigator.locks) return steal || !wasLost
    if (steal) return lock({ steal })
    return (
      (await lock({ ifAvailable: true })) ||
      lock({ signal: AbortSignal.timeout(HANDOVER_MS) })
    )
  }

  async function claim(steal: boolean) {
    if (!(await win(steal))) return false
    const fresh = crypto.getRandomValues(new Uint32Array(4)).join('-')
    const stored = await register(fresh).catch((error) => {
      lose()
      throw error
    })
    const stolenMeanwhile = navigator.locks && !unlock
    if (!stolenMeanwhile) token = stored
    return !stolenMeanwhile
  }

  async function hold(steal: boolean) {
    if (steal) await claiming?.catch(() => false)
    if (token !== undefined) return true
    claiming ??= claim(steal).finally(() => {
      claiming = undefined
    })
    return claiming
  }

  return {
    acquire: () => hold(false),
    takeOver: () => hold(true),
    /** A tab that has lost the lease never regains it merely by writing. */
    async tokenToWrite() {
      if (!wasLost) await hold(false)
      return token
    },
    token: () => token,
    /** Reports that storage no longer holds this token. */
    revoke(stale: string | undefined) {
      if (stale !== undefined && stale === token) lose()
    },
    onLost(listener: () => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
