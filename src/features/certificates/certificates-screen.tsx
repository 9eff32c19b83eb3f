import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { Deferred } from '../../components/deferred';
import { useDisplayScale } from '../../components/display-scale';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { TeacherCoveredContext } from '../../components/teacher';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import type { Certificate } from '../../content/content-schema';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCertificateEntries, type CertificateEntry } from '../../store/selectors/certificates';
import { selectCoinBalance, selectNickname } from '../../store/selectors/profile';
import { exchangeCertificate } from '../../store/thunks/certificates';
import { CertificateCard } from './certificate-card';
import { CollectionBanner } from './collection-banner';
import { ExchangeSheet, type ExchangeOffer } from './exchange-sheet';

/** Below this width in dp per unit of font scale, the title variant does not fit beside a 5-digit balance. */
const MIN_WIDTH_FOR_LARGE_TITLE = 350;
const INITIAL_CARD_COUNT = 2;

export function CertificatesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const entries = useAppSelector(selectCertificateEntries);
  const coinBalance = useAppSelector(selectCoinBalance);
  const nickname = useAppSelector(selectNickname);
  const { width, fontScale } = useWindowDimensions();
  const isGrid = useDisplayScale() > 1;
  const [offer, setOffer] = useState<ExchangeOffer | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openCertificate({ id }: Certificate): void {
    navigate.push(`/certificate/${id}`);
  }

  function openExchangeSheet(certificate: Certificate): void {
    setOffer({ certificate, nickname, coinBalance });
    setIsSheetVisible(true);
  }

  function confirmExchange(certificate: Certificate): void {
    setIsSheetVisible(false);
    const isExchanged = dispatch(exchangeCertificate(certificate));
    if (isExchanged) openCertificate(certificate);
  }

  function renderCard({ certificate, status }: CertificateEntry): ReactElement {
    return (
      <CertificateCard
        key={certificate.id}
        certificate={certificate}
        status={status}
        isInGrid={isGrid}
        onExchange={() => openExchangeSheet(certificate)}
        onOpen={() => openCertificate(certificate)}
      />
    );
  }

  const header = (
    <Header right={<CoinBalance coinBalance={coinBalance} />}>
      <Text
        role="heading"
        variant={width / fontScale < MIN_WIDTH_FOR_LARGE_TITLE ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        Certificates
      </Text>
    </Header>
  );
  return (
    <>
      <Screen hasDividers hasBottomInset={false} header={header}>
        <TeacherCoveredContext value={isSheetVisible}>
          <CollectionBanner entries={entries} />
        </TeacherCoveredContext>
        <View style={[styles.list, isGrid && styles.grid]}>
          {entries.slice(0, INITIAL_CARD_COUNT).map(renderCard)}
          <Deferred>{entries.slice(INITIAL_CARD_COUNT).map(renderCard)}</Deferred>
        </View>
      </Screen>
      {offer && (
        <ExchangeSheet
          offer={offer}
          isVisible={isSheetVisible}
          onConfirm={() => confirmExchange(offer.certificate)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
