/** Logs a call, or edits the one whose id is in the address. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { FormDate, FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { textColumn, Txt } from '@/components/ui/txt';
import { useCallForm } from '@/hooks/calls/use-call-form';
import { useWhose } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Call } from '@/lib/calls/call';
import { LENGTH_FIELDS, MAX_CALL_MEMO, USUAL_LENGTHS } from '@/lib/calls/form';
import { formatDuration, formatTime, parseTime } from '@/lib/calls/time';
import { callWords } from '@/locales/calls';
import { commonWords } from '@/locales/common';
import { selectCalls } from '@/stores/slices/calls';

import { VoiceField } from './voice-field';

function CallForm({ call }: { call?: Call }): ReactNode {
  const t = useWords(callWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const whose = useWhose();
  const { control, bearing, length, setLength, voice, audioName, dropAudio, submit, remove } =
    useCallForm(call);
  const time = parseTime(useWatch({ control, name: 'time' }));
  const bound = { control, problems: callWords };

  return (
    <Screen
      title={t(call ? 'form.edit' : 'form.new')}
      eyebrow={whose}
      footer={
        <Button
          kind="main"
          label={common('save')}
          busy={voice.stage.is === 'busy'}
          onPress={submit}
        />
      }>
      <View className="flex-row flex-wrap gap-x-2 gap-y-5">
        <View style={textColumn(160)}>
          <FormDate {...bound} name="day" label={t('day')} bearing={bearing} />
        </View>
        <View style={textColumn(112)}>
          <FormText
            {...bound}
            optional
            name="time"
            label={t('time')}
            hint={time && formatTime(time, language)}
            keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          />
        </View>
      </View>
      <View role="group" aria-label={t('length')} className="gap-1.5">
        <Txt kind="prose">{t('length')}</Txt>
        <Choices
          fill
          label={t('length.usual')}
          options={USUAL_LENGTHS.map((value) => ({
            value,
            label: formatDuration(value, language),
          }))}
          value={length}
          onChange={setLength}
        />
        <View className="flex-row flex-wrap gap-2">
          {LENGTH_FIELDS.map((name) => (
            <View key={name} style={textColumn(64)}>
              <FormText
                {...bound}
                name={name}
                label={t(name)}
                placeholder="0"
                keyboardType="number-pad"
              />
            </View>
          ))}
        </View>
      </View>
      <FormText
        {...bound}
        optional
        multiline
        name="memo"
        label={t('memo')}
        placeholder={t('memo.example')}
        limit={MAX_CALL_MEMO}
      />
      <VoiceField voice={voice} name={audioName} onDrop={dropAudio} />
      {call && <Button kind="danger" label={t('remove')} onPress={() => remove(call)} />}
    </Screen>
  );
}

export function CallScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const stored = useAppSelector(selectCalls).find((call) => call.id === id);
  // The form stays, with its text, when another window deletes the call.
  const [opened] = useState(stored);
  return id && !opened ? <NotFoundScreen /> : <CallForm call={stored ?? opened} />;
}
