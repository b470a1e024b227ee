import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';

/** Each weight is a family of its own, as Android requires of fonts loaded at run time. */
export const FONT_FILES = {
  Mono400: IBMPlexMono_400Regular,
  Mono500: IBMPlexMono_500Medium,
  Sans400: IBMPlexSans_400Regular,
  Sans500: IBMPlexSans_500Medium,
  Sans600: IBMPlexSans_600SemiBold,
  Sans700: IBMPlexSans_700Bold,
  Arabic400: IBMPlexSansArabic_400Regular,
  Arabic500: IBMPlexSansArabic_500Medium,
  Arabic600: IBMPlexSansArabic_600SemiBold,
  Arabic700: IBMPlexSansArabic_700Bold,
};
