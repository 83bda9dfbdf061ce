import { PRIVACY_NOTICE_DATE } from '@lingban/domain/privacy/notice';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { PrivacyAgreementScreen } from '../screens/auth/PrivacyAgreementScreen';
import { SingleScreenNavigation } from './SingleScreenNavigation';

export const PRIVACY_NOTICE_STORAGE_KEY = 'lingban.agreedPrivacyNotice';

/** Renders `children` only after the current privacy notice has been agreed to on this device. */
export function PrivacyNoticeBoundary({ children }) {
  const { storage } = useDevice();
  // Undefined until storage has been read.
  const [isAgreed, setAgreed] = useState();

  useEffect(() => {
    storage.getItem(PRIVACY_NOTICE_STORAGE_KEY).then(
      agreedDate => setAgreed(agreedDate === PRIVACY_NOTICE_DATE),
      () => setAgreed(false),
    );
  }, [storage]);

  function recordAgreement() {
    setAgreed(true);
    storage.setItem(PRIVACY_NOTICE_STORAGE_KEY, PRIVACY_NOTICE_DATE);
  }

  if (isAgreed === undefined) {
    return null;
  }
  if (isAgreed) {
    return children;
  }
  return (
    <SingleScreenNavigation name="PrivacyAgreement">
      <PrivacyAgreementScreen onAgree={recordAgreement} />
    </SingleScreenNavigation>
  );
}
