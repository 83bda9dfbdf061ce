import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { parseInvitationUrl } from '../utils/invitationLinks';

/** Holds the code of an opened invitation link until it is cleared, so that it outlasts signing in. */
export function useInvitationLink() {
  const { links } = useDevice();
  const [invitationCode, setInvitationCode] = useState();

  useEffect(() => {
    function handleUrl(url) {
      setInvitationCode(currentCode => parseInvitationUrl(url) ?? currentCode);
    }
    links.getInitialUrl().then(handleUrl);
    return links.watchUrls(handleUrl);
  }, [links]);

  const clearInvitationCode = useCallback(() => setInvitationCode(undefined), []);
  return { invitationCode, clearInvitationCode };
}

export function InvitationRedirect({ code, onRedirect }) {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.dispatch(StackActions.push('JoinCompany', { code }));
    onRedirect();
  }, [code, navigation, onRedirect]);
  return null;
}
