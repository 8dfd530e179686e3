/** The header button that switches between soldiers, shown once there are two. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { type Day, daysBetween } from '@/lib/dates/day';
import { formatDDay, formatDotted } from '@/lib/dates/format';
import { countedTo, planService } from '@/lib/service';
import { serviceWords } from '@/lib/service/words';
import { homeWords } from '@/locales/home';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';

export function SoldierSwitch({ activeId, today }: { activeId: string; today: Day }): ReactNode {
  const t = useWords(homeWords);
  const service = useWords(serviceWords);
  const soldiers = useAppSelector(selectSoldiers);
  const save = useSave();
  const [open, setOpen] = useState(false);

  function choose(id: string): void {
    setOpen(false);
    void save(soldierChosen(id));
  }

  function add(): void {
    setOpen(false);
    router.push('/soldier-new');
  }

  if (soldiers.length < 2) return null;
  return (
    <>
      <IconButton icon="people-outline" label={t('switch')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('soldiers')} onClose={() => setOpen(false)}>
          <Card ruled>
            {soldiers.map((soldier) => {
              const active = soldier.id === activeId;
              const { event, day } = countedTo(planService(soldier), today);
              return (
                <Row
                  key={soldier.id}
                  icon={active ? 'radio-button-on' : 'radio-button-off'}
                  title={soldier.nickname}
                  detail={`${service(event)} ${formatDotted(day)}${active ? ` · ${t('onScreen')}` : ''}`}
                  trailing={<Txt kind="number">{formatDDay(daysBetween(today, day))}</Txt>}
                  onPress={() => choose(soldier.id)}
                />
              );
            })}
          </Card>
          <Button icon="person-add-outline" label={t('add')} onPress={add} />
        </Dialog>
      )}
    </>
  );
}
