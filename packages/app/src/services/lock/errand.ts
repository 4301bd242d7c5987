let underWay = 0

/**
 * Wraps a call that opens a system screen, such as the camera or a picker.
 * Android reports those as leaving the app, which the app lock must not believe.
 */
export async function errand<Result>(open: () => Promise<Result>) {
  underWay++
  try {
    return await open()
  } finally {
    underWay--
  }
}

export const isOnErrand = () => underWay > 0
