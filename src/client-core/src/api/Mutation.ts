import type { UseMutationResult } from '@tanstack/react-query'

/** The result of a mutation hook that takes `Variables` and resolves with `Data`. */
export type Mutation<Variables = void, Data = void> = UseMutationResult<Data, Error, Variables>
