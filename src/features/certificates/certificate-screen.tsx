import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { useNavigate } from '../../components/use-navigate';
import { findCertificate } from '../../content/catalog';
import { useAppSelector } from '../../store/hooks';
import { selectClaim } from '../../store/selectors/certificates';
import { OwnedCertificate } from './owned-certificate';
import { UnownedCertificate } from './unowned-certificate';

/** A deep link can carry a certificateId that is unknown or not owned. */
export function CertificateScreen(): ReactElement {
  const { certificateId } = useLocalSearchParams<{ certificateId: string }>();
  const navigate = useNavigate();
  const claim = useAppSelector((state) => selectClaim(state, certificateId));
  const certificate = findCertificate(certificateId);

  function openCertificateList(): void {
    navigate.dismissTo('/certificates');
  }

  if (!certificate) return <NotFoundScreen />;
  if (!claim) return <UnownedCertificate certificate={certificate} onClose={openCertificateList} />;
  return <OwnedCertificate certificate={certificate} claim={claim} onClose={openCertificateList} />;
}
