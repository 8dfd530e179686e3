/** A letter that its reader has not opened. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Txt } from '@/components/ui/txt';
import { useSealText } from '@/hooks/letters/use-seal-text';
import { useScheme } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { Letter } from '@/lib/api/letters';
import { paperOf } from '@/lib/letters/papers';
import { letterTitle, paperWords } from '@/lib/letters/words';
import { letterWords } from '@/locales/letters';

import { OnPaper } from './paper';

const HEART = 'M20 27C7 19 13 9 20 16 27 9 33 19 20 27Z';
const LOCK = 'M14 19h1.5v-2.5a4.5 4.5 0 0 1 9 0V19H26v8H14ZM17.5 19h5v-2.5a2.5 2.5 0 0 0-5 0Z';

export function Envelope({ letter }: { letter: Letter }): ReactNode {
  const t = useWords(letterWords);
  const title = letterTitle(useWords(paperWords), letter.number);
  const sealText = useSealText();
  const scheme = useScheme();
  const { wax, rule, ground } = paperOf(letter.paper);
  const seal = letter.state === 'sealed' && letter.seal;
  return (
    <OnPaper id={letter.paper} className="items-center pb-3">
      <View aria-hidden className="items-center self-stretch">
        <Svg width="100%" height={48} viewBox="0 0 300 48" preserveAspectRatio="none">
          <Path d="M0 0H300L150 47Z" fill={rule[scheme]} />
        </Svg>
        <View className="-mt-6 mb-1">
          <Svg width={40} height={40} viewBox="0 0 40 40">
            <Circle cx={20} cy={20} r={19} fill={wax} />
            <Circle cx={20} cy={20} r={15} fill="none" stroke={ground.day} strokeOpacity={0.45} />
            <Path d={seal ? LOCK : HEART} fill={ground.day} fillRule="evenodd" />
          </Svg>
        </View>
      </View>
      <Txt kind="prose" className="px-3 text-center">
        {title}
      </Txt>
      <Txt kind="caption" className="px-3 text-center">
        {seal ? sealText(seal) : t('open')}
      </Txt>
    </OnPaper>
  );
}
