import { HeaderHeightContext } from '@react-navigation/elements';
import { use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { colors } from '../../../core/theme';
import { useUser } from '../../context/SessionContext';
import { ViewerContext, type ViewedVersion } from './ViewerContext';

interface ViewerFrameProps extends PropsWithChildren {
  file: ProofFile;
  version: Version;
}

/** Provides the viewed version, and keeps `children` clear of the keyboard and the home indicator. */
export default function ViewerFrame({
  file,
  version,
  children,
}: ViewerFrameProps): ReactElement {
  const userId = useUser().id;
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;

  const viewedVersion = useMemo<ViewedVersion>(
    () => ({
      file,
      version,
      permissions: {
        author: { authorType: 'owner', authorId: userId },
        isLatestVersion: version.id === file.latestVersionId,
        decisionCount: version.decisionCount,
      },
    }),
    [file, version, userId],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the spacer for the bottom inset.
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.frame}
    >
      <ViewerContext value={viewedVersion}>{children}</ViewerContext>
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
});
