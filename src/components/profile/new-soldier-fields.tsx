import type { ReactNode } from 'react';

import { Panes } from '@/components/ui/screen';
import type { SoldierForm } from '@/hooks/profile/use-soldier-form';

import { BirthdayField, CoupleFields } from './personal-fields';
import { ServiceFields, WhoFields } from './service-fields';

interface NewSoldierFieldsProps {
  form: SoldierForm;
  /** Leads the first pane. */
  children: ReactNode;
}

export function NewSoldierFields({ form, children }: NewSoldierFieldsProps): ReactNode {
  return (
    <Panes>
      <>
        {children}
        <WhoFields form={form} />
      </>
      <>
        <ServiceFields form={form} />
        <BirthdayField form={form} name="birthday" />
        <CoupleFields form={form} />
      </>
    </Panes>
  );
}
