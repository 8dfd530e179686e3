import { skipToken } from '@reduxjs/toolkit/query/react';

import { useInlineImageQuery } from '@/stores/api/images';

/** The photo of a hidden or reported post, which the server gives only to its author and operators. */
export function useWithheldImage(path?: string): { uri?: string; failed: boolean } {
  const { currentData, isError } = useInlineImageQuery(path ?? skipToken, {
    refetchOnFocus: false,
  });
  return { uri: currentData?.uri, failed: isError };
}
