import Share from 'lucide-react-native/icons/share';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HighlightCard } from '../../../components/HighlightCard';
import { Row } from '../../../components/Stack';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { spacing } from '../../../theme/tokens';
import { BlockedWriteContext } from '../../data/useCommitChanges';
import { useHouse } from '../HouseProvider';
import { useHouseRequests } from '../useHouseRequests';
import { useInvitation } from '../useInvitation';
import { useConfirmedRequest } from './useConfirmedRequest';

export function JoinCodeCard(): ReactElement {
  const { t } = useTranslation('house');
  const { house } = useHouse();
  const { spokenLabel, shareInvitation } = useInvitation();
  const { regenerateJoinCode } = useHouseRequests();
  const onBlockedWrite = useContext(BlockedWriteContext);
  const isFull = house.members.length >= FIELD_LIMITS.house.members.maxItems;
  const { confirmAndSend, isSending } = useConfirmedRequest(
    {
      title: t('regenerate.title'),
      message: t('regenerate.message'),
      confirmLabel: t('regenerate.confirm'),
    },
    () => regenerateJoinCode(house.id),
  );

  return (
    <HighlightCard overline={t('code.label')}>
      <AppText variant="hero" selectable style={styles.code}>
        {house.joinCode}
      </AppText>
      <AppText variant="caption">{t(isFull ? 'code.full' : 'code.explanation')}</AppText>
      <Row gap="md" isWrapping style={styles.actions}>
        <Button
          size="small"
          icon={Share}
          label={t('code.share')}
          spokenLabel={spokenLabel}
          onPress={shareInvitation}
        />
        <Button
          variant="outline"
          size="small"
          label={t('regenerate.label')}
          isLoading={isSending}
          onPress={onBlockedWrite ?? confirmAndSend}
        />
      </Row>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xs },
  actions: { marginTop: spacing.md },
});
