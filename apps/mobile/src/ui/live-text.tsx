import { Children, useEffect, useRef } from 'react';
import { Text, type TextProps } from 'react-native';
import { announce } from './announce';

export function isLive({ role, 'aria-live': live = 'off' }: TextProps): boolean {
  return role === 'alert' || role === 'status' || live !== 'off';
}

/** Phones ignore those marks on text. This speaks each change, and an alert as it appears too. */
export function LiveText(props: TextProps) {
  const words = Children.toArray(props.children)
    .filter((child) => typeof child === 'string' || typeof child === 'number')
    .join('');
  const spoken = useRef(props.role === 'alert' ? null : words);

  useEffect(() => {
    if (words !== spoken.current) announce(words);
    spoken.current = words;
  }, [words]);

  return <Text {...props} />;
}
