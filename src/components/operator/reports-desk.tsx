/** Reported posts and comments to review, and hidden ones to restore. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { ServerImage } from '@/components/online/server-image';
import { Button, IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useCases, useDecision } from '@/hooks/operator/use-cases';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import { REPORT_REASONS, type ReportCase } from '@/lib/api/moderation';
import { communityWords } from '@/locales/community';
import { operatorWords } from '@/locales/operator';

import { MemberLine } from './member-line';

const STATES = ['open', 'hidden'] as const;

function CaseRow({ report, open }: { report: ReportCase; open: boolean }): ReactNode {
  const t = useWords(operatorWords);
  const community = useWords(communityWords);
  const ago = useAgo();
  const decide = useDecision(report);
  const { kind, reasons } = report;
  const name = report.authorName ?? community('formerMember');

  return (
    <View testID="case" className="gap-2 px-4 pb-4 pt-1">
      <MemberLine uid={report.authorUid} displayName={name} suspended={report.authorSuspended} />
      <Txt selectable kind="prose" size={16} className="-mt-1">
        {report.text}
      </Txt>
      {report.imageUrl ? (
        <ServerImage
          path={report.imageUrl}
          ratio={2}
          fit="contain"
          label={community('photoBy', { name })}
        />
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
          <Txt kind="caption">{`${community(kind)} · ${ago(report.createdAt)}`}</Txt>
        </View>
        <View className="-my-1.5 -mr-3">
          <IconButton
            icon="chatbubbles-outline"
            tone="faint"
            label={t('openPost')}
            onPress={() => router.push(`/post/${report.postId}`)}
          />
        </View>
      </View>
      {open && report.hidden && <Txt kind="caption">{t('hiddenByReports')}</Txt>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={t(report.hidden ? 'restore' : 'dismiss')}
          onPress={() => decide(false)}
        />
        {open && (
          <Button
            className="grow"
            kind="danger"
            label={t(report.hidden ? 'keepHidden' : 'hide')}
            onPress={() => decide(true)}
          />
        )}
      </View>
    </View>
  );
}

export function ReportsDesk(): ReactNode {
  const t = useWords(operatorWords);
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const cases = useCases(state);

  return (
    <>
      <Choices
        tabs
        label={t('reports')}
        options={STATES.map((value) => ({ value, label: t(`reports.${value}`) }))}
        value={state}
        onChange={setState}
      />
      <PagedList
        key={state}
        list={cases}
        renderRow={(report) => <CaseRow key={report.id} report={report} open={state === 'open'} />}
        empty={
          <Empty
            icon="flag-outline"
            title={t(`reports.empty.${state}`)}
            message={t('reports.hint')}
          />
        }
      />
    </>
  );
}
