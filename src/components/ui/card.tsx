/** The containers: a ruled card for records, a titled section, and a margin line for prose. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Tap } from './tap';
import { Txt } from './txt';

interface CardProps extends ViewProps {
  /** Draws a line between the children and leaves the padding to them. */
  ruled?: boolean;
  /** For the one thing on the screen that matters most. */
  accent?: boolean;
}

export function Card({ ruled, accent, className = '', children, ...rest }: CardProps): ReactNode {
  return (
    <View
      className={`border bg-card ${accent ? 'border-accent' : 'border-rule'} ${ruled ? '' : 'gap-3 p-4'} ${className}`}
      {...rest}>
      {ruled
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View className="h-px bg-rule" />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="z-10 flex-row items-center justify-between gap-3">
        <Txt kind="label" role="heading" aria-level={2} className="shrink">
          {title}
        </Txt>
        {link && (
          <Tap onPress={link.onPress} className="-my-3 min-h-11 flex-row items-center pl-3">
            <Txt kind="caption">{link.label}</Txt>
            <Icon name="chevron-forward" size={13} tone="faint" />
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

export function Aside({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="w-0.5 bg-rule" />
      <Txt kind="prose" tone="faint" size={15} className="flex-1 py-0.5">
        {children}
      </Txt>
    </View>
  );
}
