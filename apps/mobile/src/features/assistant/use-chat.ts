import { useQuery } from '@tanstack/react-query';
import { openChat, type Chat } from '../../data/chat/chat';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { useApi } from '../../hooks/use-session';
import { createRequiredContext } from '../../ui/required-context';

export const [ChatContext, useChat] = createRequiredContext<Chat>('Chat');

/** Opened once for a household, so that an answer still arrives when its screen has gone. */
export function useOpenedChat() {
  const { clock, newId } = usePlatform();
  const { records, local } = useData();
  const api = useApi();
  return useQuery({
    queryKey: ['opened-chat'],
    queryFn: () => openChat({ records, local, api, clock, newId }),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
