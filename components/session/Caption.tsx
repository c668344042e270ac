import type { ReactNode } from "react";
import { View } from "react-native";
import styled, { css, useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import type { Tone } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import type { Voice } from "../../hooks/useVoice";
import { Tap } from "../tap";
import { FittedText, Icon } from "../text";

const SIZES = { hint: [22, 26], cue: [26, 34], word: [48, 76] };

interface Props {
  text: string;
  kind?: keyof typeof SIZES;
  tone?: Tone;
}

function CaptionText({ text, kind = "cue", tone }: Props) {
  const { isTablet } = useTheme().layout;
  return (
    <FittedText
      size={SIZES[kind][isTablet ? 1 : 0]}
      tone={tone ?? (kind === "hint" ? "soft" : "text")}
    >
      {text}
    </FittedText>
  );
}

/** The silent text under the picture. */
export function Caption({ icon, ...props }: Props & { icon?: IconName }) {
  return (
    <Line testID="caption" aria-live="polite">
      {icon && <Icon name={icon} tone="accent" size={44} />}
      <CaptionText {...props} />
      {icon && <Counterweight />}
    </Line>
  );
}

export function speakerIcon(voice: Voice, clip: string | undefined): IconName {
  if (!voice.canSay(clip)) {
    return "mute";
  }
  return voice.isSaying(clip) ? "playing" : "speaker";
}

export function SpeakerMark({ voice, clip }: { voice: Voice; clip: string | undefined }) {
  const t = useTexts();
  const canSay = voice.canSay(clip);
  return (
    <View {...(!canSay && { role: "img", "aria-label": t("session.noVoice"), testID: "no-voice" })}>
      <Icon name={speakerIcon(voice, clip)} tone={canSay ? "accent" : "outline"} size={28} />
    </View>
  );
}

/** Text with a voice, which a tap plays. With no voice, the speaker is grey and the text stays. */
export function SpokenCaption({
  voice,
  clip,
  children,
  ...props
}: Props & { voice: Voice; clip: string | undefined; children?: ReactNode }) {
  return (
    <TapLine label={props.text} onTap={() => voice.say(clip)}>
      <SpeakerMark voice={voice} clip={clip} />
      <Caption {...props} />
      {children ?? <Counterweight />}
    </TapLine>
  );
}

const line = css`
  flex: 1;
  flex-direction: row;
  align-self: stretch;
  align-items: center;
`;

const Line = styled.View`
  ${line}
`;

const TapLine = styled(Tap)`
  ${line}
  gap: 4px;
  padding: 0 ${({ theme }) => theme.layout.gap}px;
`;

// Keeps the text under the middle of the picture, where there is room to.
const Counterweight = styled.View`
  width: ${({ theme }) => (theme.layout.isTight ? 0 : 28)}px;
`;
