import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { mergeMessages } from '../utils/messageThread.js';
import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns both channels of a trip's thread, oldest first, including queued and failed messages. */
export function useMessages({ tripId, offerId }) {
  const services = useServices();
  const threadQuery = services.messages.getThreadQuery({ tripId, offerId });
  const { data, isLoading, isError, refetch } = useQuery(threadQuery, services.queryClient);
  const unsentMessages = useStore(services.messages.unsentMessages);

  const messages = useMemo(() => {
    const unsentInThread = unsentMessages.filter((message) => message.offerId === offerId);
    return mergeMessages(data ?? [], unsentInThread);
  }, [data, unsentMessages, offerId]);

  return { messages, isLoading, isError, refetch };
}
