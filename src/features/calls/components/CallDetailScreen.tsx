import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCall, getCallQueryKey, markVoicemailHeard, type CallDetail } from '@/src/api/calls';
import { isNotFoundError } from '@/src/api/errors';
import type { Call } from '@/src/api/types';
import { getDetailOrSavedRow } from '@/src/data/snapshots';
import { MemoSection } from '@/src/features/memos/components/MemoSection';
import { getCallSubject } from '@/src/features/memos/lib/memo-subject';
import { BlockedCallBanner } from '@/src/features/spam/components/BlockedCallBanner';
import { NoAccessScreen } from '@/src/shared/components/NoAccessScreen';
import { getLoadFailure, QueryContent } from '@/src/shared/components/QueryContent';
import { Banner } from '@/src/shared/feedback/Banner';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useCopyPhoneNumber } from '@/src/shared/hooks/useCopyPhoneNumber';
import { useNow } from '@/src/shared/hooks/useNow';
import { Screen } from '@/src/shared/layout/Screen';
import { formatDayAndTime } from '@/src/shared/lib/date-time';
import { isLongName } from '@/src/shared/lib/names';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { AudioPlayer } from '@/src/shared/ui/AudioPlayer';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { FactRow } from '@/src/shared/ui/FactRow';
import { IconButton } from '@/src/shared/ui/IconButton';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';
import { Text } from '@/src/shared/ui/Text';
import { useIsConnected } from '@/src/stores/connection-store';
import { spacing } from '@/src/theme';

import { useSavedCall } from '../hooks/useSavedCall';
import { describeDirection, formatCallLength, getCallBadge } from '../lib/call-summary';
import { CallActions } from './CallActions';
import { CallAvatar } from './CallAvatar';
import { CallMenu } from './CallMenu';
import { CallTimeline } from './CallTimeline';
import { RecordingSection } from './RecordingSection';

const AVATAR_SIZE = 56;

export function CallDetailScreen(): ReactElement {
  const { id: callId } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ queryKey: getCallQueryKey(callId), queryFn: () => getCall(callId) });
  const call = getDetailOrSavedRow(query, useSavedCall(callId));
  const badge = call && getCallBadge(call);
  if (isNotFoundError(query.error)) return <NoAccessScreen title="Call" />;

  return (
    <Screen
      title="Call"
      headerRight={
        <View style={styles.headerRight}>
          {badge && <Badge {...badge} size="large" />}
          {!!call?.remote && <CallMenu call={call} />}
        </View>
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={{ ...query, data: call }}>
        {(row) => (
          <>
            <CallHeading call={row} />
            <BlockedCallBanner call={row} />
            <CallActions call={row} />
            <CallActivity query={query} />
            <MemoSection subject={getCallSubject(row)} />
            <CallFacts call={row} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

/** The audio and the steps, which a saved row lacks. */
function CallActivity({ query }: { query: UseQueryResult<CallDetail> }): ReactElement {
  const isConnected = useIsConnected();
  const { data: call } = query;
  if (!call) {
    return isConnected && !getLoadFailure(query) ? (
      <ListSkeleton />
    ) : (
      <Banner
        tone="primary"
        icon="cloud-off-outline"
        message="Connect to play any voicemail or recording, and to see how the call went."
      />
    );
  }
  return (
    <>
      <VoicemailSection call={call} />
      {call.recordings.map((recording) => (
        <RecordingSection key={recording.id} call={call} recording={recording} />
      ))}
      <CallTimeline call={call} />
    </>
  );
}

function CallHeading({ call }: { call: Call }): ReactElement {
  const now = useNow();
  const { name } = describeRemoteParty(call);
  const facts = [
    describeDirection(call),
    formatDayAndTime(call.startedAt, now),
    formatCallLength(call),
  ];
  return (
    <View style={styles.heading}>
      <CallAvatar call={call} size={AVATAR_SIZE} />
      <View style={styles.headingTexts}>
        <Text role="heading" variant={isLongName(name) ? 'heading' : 'title'}>
          {name}
        </Text>
        {!!call.contact?.company && <Text variant="detail">{call.contact.company}</Text>}
        <Text variant="detail" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

function VoicemailSection({ call }: { call: CallDetail }): ReactElement | null {
  // The resulting `call.updated` event refreshes this screen and the log.
  const { mutate: markHeard } = useMutation({ mutationFn: () => markVoicemailHeard(call.id) });
  const { voicemail } = call;
  if (!voicemail) return null;

  return (
    <Section label={voicemail.isHeard ? 'Voicemail' : 'New voicemail'}>
      <Card>
        <AudioPlayer
          audioId={call.id}
          url={voicemail.audioUrl}
          durationSec={voicemail.durationSec}
          label="voicemail"
          onPlay={voicemail.isHeard ? undefined : markHeard}
        />
      </Card>
    </Section>
  );
}

function CallFacts({ call }: { call: Call }): ReactElement {
  const copyPhoneNumber = useCopyPhoneNumber();
  const { phoneNumber } = describeRemoteParty(call);
  const isIncoming = call.direction === 'in';
  const memberLabel = isIncoming ? 'Answered by' : 'Placed by';
  return (
    <ListGroup label="Business call">
      {phoneNumber !== null && (
        <ListRow
          title={formatPhoneNumber(phoneNumber)}
          subtitle={isIncoming ? 'Caller’s number' : 'Number called'}
          trailing={
            <IconButton
              icon="content-copy"
              label="Copy number"
              color="primary"
              onPress={() => copyPhoneNumber(phoneNumber)}
            />
          }
        />
      )}
      <FactRow label="Line" value={call.numberLabel} />
      <FactRow label={isIncoming ? 'To' : 'From'} value={formatPhoneNumber(call.numberE164)} />
      {!!call.transferredFromName && (
        <FactRow label="Transferred from" value={call.transferredFromName} />
      )}
      {!!call.memberName && (
        <FactRow
          label={call.transferredFromName ? 'Taken by' : memberLabel}
          value={call.memberName}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  headerRight: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingTexts: { flex: 1 },
});
