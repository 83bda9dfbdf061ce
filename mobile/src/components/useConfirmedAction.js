import { useConfirmation } from './ui';

/** Returns an ActionButton's `isLoading` and `onPress`, which runs `mutation` once the user accepts `confirmation`. */
export function useConfirmedAction(mutation, confirmation, onSuccess) {
  const requestConfirmation = useConfirmation();

  async function confirmAction() {
    if (await requestConfirmation(confirmation)) {
      mutation.mutate(undefined, { onSuccess });
    }
  }

  return { isLoading: mutation.isPending, onPress: confirmAction };
}
