import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ScreenIntroduction } from '../../ui/layout/ScreenIntroduction.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { Notice } from '../../ui/Notice.tsx';
import type { FileSelection } from './useFileSelection.ts';

interface FilePromptScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  buttonLabel: string;
  selection: FileSelection<unknown>;
  /** ListRows that explain what happens to the file. */
  children: ReactNode;
}

/** The first step of an import or a restore, with the reason why the last file was refused. */
export function FilePromptScreen({
  buttonLabel,
  selection: { failure, pickAction },
  children,
  ...introductionProps
}: FilePromptScreenProps): ReactNode {
  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={failure ? 'Choose another file' : buttonLabel}
          isLoading={pickAction.isPending}
          onPress={pickAction.runOperation}
        />
      }
    >
      <ScreenIntroduction {...introductionProps} iconColor="accentText" />
      {failure && (
        <View role="alert">
          <Notice icon={FileX} color="loss" title={failure.fileName} message={failure.message} />
        </View>
      )}
      <ListPanel>{children}</ListPanel>
    </Screen>
  );
}
