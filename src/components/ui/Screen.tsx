import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Frame, FrameTitle, type FrameTitleProps } from './Frame';
import { IconButton } from './IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />;
}

interface TitledScreenProps extends PropsWithChildren, FrameTitleProps {
  actions?: ReactNode;
}

export function Screen({ actions, children, ...titleProps }: TitledScreenProps) {
  const header = (
    <>
      <BackButton />
      <FrameTitle {...titleProps} />
      {actions}
    </>
  );
  return <Frame header={header}>{children}</Frame>;
}
