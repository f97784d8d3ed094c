import { useQuery } from '@tanstack/react-query';
import { getUnreadMessages } from '../utils/messageThread.js';
import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

export function useUnreadCounts({ tripId, offerId }) {
  const { messages, queryClient } = useServices();
  // The socket keeps a loaded thread current, so showing a badge needs no request.
  const threadQuery = { ...messages.getThreadQuery({ tripId, offerId }), staleTime: Infinity };
  const { data: thread = [] } = useQuery(threadQuery, queryClient);
  const readMessageIds = useStore(messages.readMessageIds);

  const dispatch = getUnreadMessages(thread, readMessageIds, 'dispatch').length;
  const passenger = getUnreadMessages(thread, readMessageIds, 'passenger').length;
  return { dispatch, passenger, total: dispatch + passenger };
}
