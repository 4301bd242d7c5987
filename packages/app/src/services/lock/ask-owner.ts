import { OwnerCheck } from '@/services/lock/owner-check'

export const askOwner = (prompt: string) =>
  OwnerCheck.use((check) => check.ask(prompt))
