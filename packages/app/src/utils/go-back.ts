import { router } from 'expo-router'

/** Back, or Home for a screen that a link or a reload opened. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace('/')
