/** Who is counting, for whom, and which service from when. */
import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormDate, FormText } from '@/components/ui/form';
import { Select } from '@/components/ui/select';
import type { SoldierForm } from '@/hooks/profile/use-soldier-form';
import { useWords } from '@/hooks/use-words';
import {
  BRANCHES,
  CATEGORY_GROUPS,
  type CategoryGroup,
  followsBranch,
  RULE_SETS,
} from '@/lib/service';
import { MAX_NICKNAME } from '@/lib/service/soldier';
import { serviceWords, startDateName } from '@/lib/service/words';
import { profileWords } from '@/locales/profile';

import { RecalculateChoice } from './recalculate-choice';
import { VersionField } from './version-field';

const GROUPS = Object.keys(CATEGORY_GROUPS) as CategoryGroup[];

export function WhoFields({ form: { control, draft, change } }: { form: SoldierForm }): ReactNode {
  const { version } = draft;
  const t = useWords(profileWords, version);
  return (
    <>
      <VersionField value={version} onChange={(value) => change({ version: value })} />
      <FormText
        control={control}
        name="nickname"
        label={t('nickname')}
        placeholder={t('nickname.example')}
        limit={MAX_NICKNAME}
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

export function ServiceFields({ form }: { form: SoldierForm }): ReactNode {
  const { control, draft, change } = form;
  const { version, category, branch, ruleSet } = draft;
  const t = useWords(profileWords, version);
  const service = useWords(serviceWords);
  // A system picker has no headings, so each category carries the name of its group.
  const categories = GROUPS.flatMap((group) =>
    CATEGORY_GROUPS[group].map((value) => ({
      value,
      label:
        group === 'common' || group === 'own'
          ? service(value)
          : t(`group.${group}`, { name: service(value) }),
    }))
  );

  return (
    <>
      <Select
        label={t('category')}
        options={categories}
        value={category}
        onChange={(value) => change({ category: value })}
      />
      {followsBranch(category) && (
        <Field label={t('branch')}>
          <Choices
            fill
            label={t('branch')}
            options={BRANCHES.map((value) => ({ value, label: service(value) }))}
            value={branch}
            onChange={(value) => change({ branch: value })}
          />
        </Field>
      )}
      {(category === 'custom' || category === 'paid_volunteer') && (
        <FormText
          control={control}
          name="months"
          label={t(`months.${category}`)}
          keyboardType="number-pad"
          trailing={t('monthUnit')}
        />
      )}
      <FormDate
        control={control}
        name="enlistmentDate"
        label={startDateName(service, category)}
        problems={profileWords}
      />
      <RecalculateChoice form={form} />
      <Select
        label={t('ruleSet')}
        hint={t(`ruleSet.${ruleSet}`)}
        options={RULE_SETS.map((value) => ({ value, label: service(value) }))}
        value={ruleSet}
        onChange={(value) => change({ ruleSet: value })}
      />
    </>
  );
}
