import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { pickPages, type PageSource, type PickResult } from '../device/pagePicker';
import { useDevice } from './useAppServices';

const mutationKey = ['pickPages'];

export function usePagePicker(): UseMutationResult<
  PickResult,
  Error,
  { source: PageSource; maxCount: number }
> {
  const device = useDevice();
  return useMutation({
    mutationKey,
    mutationFn: ({ source, maxCount }) => pickPages(device, source, maxCount),
  });
}

/** Whether picked pages are still being converted, so that submitting now would leave them out. */
export function useIsPickingPages(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
