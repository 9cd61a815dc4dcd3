import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/hooks/useServices';
import { LINK_PREFIX } from './linking';

/** Opens the links of tapped notifications and cards, which do not arrive through `Linking`. */
export function TappedLinkHandler(): null {
  const { notifications, lockScreen } = useServices();
  const linkTo = useLinkTo();
  const openLink = useEffectEvent((link: string | null) => {
    if (link?.startsWith(LINK_PREFIX)) linkTo(link.replace(LINK_PREFIX, '/'));
  });

  useEffect(() => {
    const unsubscribers = [notifications, lockScreen].map((source) => {
      void source.getInitialLink().then((link) => openLink(link));
      return source.subscribeToLinks((link) => openLink(link));
    });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [notifications, lockScreen]);

  return null;
}
