import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { SourceSerif4_700Bold, JetBrainsMono_600SemiBold, ...Ionicons.font };

const serif = 'SourceSerif4_700Bold';
const mono = 'JetBrainsMono_600SemiBold';

/** Serif for what people wrote, mono for what was measured, and the system's sans for the rest. */
export const VOICES = StyleSheet.create({
  display: { fontFamily: serif, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: serif, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: serif, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  name: { fontFamily: serif, fontSize: 16.5, lineHeight: 22 },
  smallName: { fontFamily: serif, fontSize: 14.5, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 21 },
  note: { fontSize: 13, lineHeight: 18 },
  smallNote: { fontSize: 12.5, lineHeight: 16 },
  control: { fontSize: 14.5, lineHeight: 19, fontWeight: '700' },
  measure: { fontFamily: mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.2, textTransform: 'uppercase' },
  figure: { fontFamily: mono, fontSize: 15, lineHeight: 20 },
  bigFigure: { fontFamily: mono, fontSize: 22, lineHeight: 28 },
});

export type Voice = keyof typeof VOICES;
