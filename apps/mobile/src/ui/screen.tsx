import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useEffect } from 'react';
import { IconButton } from './button';
import { Page, type PageProps } from './page';

/** A page inside the navigator: a tab, or a stacked screen with Back. */
export function Screen(props: Omit<PageProps, 'leading'>) {
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const { title } = props;

  // The browser shows this title. A tab's is its name already, and setting it would redraw them all.
  useEffect(() => {
    if (!isTab) navigation.setOptions({ title });
  }, [navigation, isTab, title]);

  const back = <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />;
  return <Page leading={isTab ? undefined : back} {...props} />;
}
