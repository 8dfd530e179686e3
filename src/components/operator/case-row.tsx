/** One case: what was reported, by whom, what has become of it, and the decisions that are open. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PostPhoto } from '@/components/community/post-photo';
import { Button, IconButton } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useDecision } from '@/hooks/operator/use-cases';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import { isPublic, REPORT_REASONS, type ReportCase, type Reporter } from '@/lib/api/moderation';
import { communityWords } from '@/locales/community';
import { operatorWords } from '@/locales/operator';

import { MemberLine } from './member-line';

function OtherText({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View className="border-l-2 border-rule pl-3">
      <Txt kind="label">{label}</Txt>
      <Txt selectable>{text}</Txt>
    </View>
  );
}

function ReporterLine({ reporter }: { reporter: Reporter }): ReactNode {
  const t = useWords(operatorWords);
  const community = useWords(communityWords);
  const ago = useAgo();
  const { reason, joinedAt, sharesMailbox, editedText } = reporter;
  return (
    <View className="gap-1">
      <MemberLine {...reporter} />
      <View className="-mt-3 ml-6 mr-11 flex-row flex-wrap items-center gap-x-2">
        <Txt kind="caption">{`${community(`reason.${reason}`)} · ${t('case.joined', { when: ago(joinedAt) })}`}</Txt>
        {sharesMailbox && <Tag tone="danger" label={t('case.sameMailbox')} />}
      </View>
      {editedText ? <OtherText label={t('case.theySaw')} text={editedText} /> : null}
    </View>
  );
}

export function CaseRow({ report, open }: { report: ReportCase; open: boolean }): ReactNode {
  const t = useWords(operatorWords);
  const community = useWords(communityWords);
  const ago = useAgo();
  const decide = useDecision(report, open);
  const { kind, reasons, reporters, text, currentText, postId, hidden, imageUrl } = report;
  const name = report.authorName ?? community('formerMember');
  const passing = postId ? 'dismiss' : 'case.close';

  return (
    <View testID="case" className="gap-2 px-4 pb-4 pt-1">
      <MemberLine uid={report.authorUid} displayName={name} suspended={report.authorSuspended} />
      <Txt selectable kind="prose" size={16} className="-mt-1">
        {text}
      </Txt>
      {imageUrl ? <PostPhoto withheld path={imageUrl} ratio={report.imageRatio ?? 1} /> : null}
      {currentText && currentText !== text ? (
        <OtherText label={t('case.now')} text={currentText} />
      ) : null}
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          {REPORT_REASONS.filter((reason) => reasons[reason]).map((reason) => (
            <Tag
              key={reason}
              tone="leave"
              label={`${community(`reason.${reason}`)} ${reasons[reason]}`}
            />
          ))}
          {report.anonymous && <Tag label={community('anonymous')} />}
          <Txt kind="caption">{`${t(`case.${kind}`)} · ${ago(report.createdAt)}`}</Txt>
        </View>
        {postId ? (
          <View className="-my-1.5 -mr-3">
            <IconButton
              icon="chatbubbles-outline"
              tone="faint"
              label={t('openPost')}
              onPress={() => router.push(`/post/${postId}`)}
            />
          </View>
        ) : null}
      </View>
      {open && hidden && <Txt kind="caption">{t('hiddenByReports')}</Txt>}
      {!postId && isPublic(report) && <Txt kind="caption">{t('case.deleted')}</Txt>}
      {reporters.length > 0 && (
        <View className="mb-1 border-t border-rule pt-2">
          <Txt kind="label">{t('case.reporters')}</Txt>
          {reporters.map((reporter) => (
            <ReporterLine key={reporter.uid} reporter={reporter} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={t(hidden ? 'restore' : passing)}
          onPress={() => decide(false)}
        />
        {open && postId ? (
          <Button
            className="grow"
            kind="danger"
            label={t(hidden ? 'keepHidden' : 'hide')}
            onPress={() => decide(true)}
          />
        ) : null}
      </View>
    </View>
  );
}
