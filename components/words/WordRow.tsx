import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import styled, { useTheme } from "styled-components/native";

import { RADIUS, TARGET } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import { useClientName } from "../../hooks/useClient";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { wordsSwitched } from "../../store/settings";
import { pictureOf, type Word } from "../../therapy/word";
import { Button } from "../button";
import { CheckRow, Problem } from "../form";
import { Fill, Row } from "../layout";
import { Picture } from "../picture";
import { Tap } from "../tap";
import { Icon } from "../text";
import { editButtonOf } from "./WordPreview";

interface Props {
  word: Word;
  onPreview: (word: Word) => void;
  onDelete: (word: Word) => void;
}

export function WordRow({ word, onPreview, onDelete }: Props) {
  const t = useTexts();
  const { isRoomy, isNarrow } = useTheme().layout;
  const dispatch = useAppDispatch();
  const { id, text, source } = word;
  const isOn = useAppSelector((state) => state.settings.enabledOverrides[id] !== false);
  const isMissing = useAppSelector((state) =>
    state.runtime.missingPictures.includes(pictureOf(word))
  );
  const owner = useClientName(word.ownerId ?? null);
  const isCustom = source === "custom";
  const isTwoLines = isCustom && !isRoomy;
  const tags = [
    !isOn && t("words.shows.off"),
    t(`categories.${word.category}`),
    source === "customized" && t("words.shows.customized"),
    isCustom && (word.ownerId ? t("words.ownedBy", { name: owner }) : t("words.mine")),
    isCustom && t(`languages.${word.language}`),
  ];
  const edit = editButtonOf(t, word);
  const shape = { stacked: !isTwoLines, grow: isTwoLines ? 1 : 0 };
  const buttons = (
    <Row $gap={0}>
      <Button
        {...shape}
        look="quiet"
        icon={edit.icon}
        shown={edit.label}
        label={`${edit.label} ${text}`}
        onTap={() => router.push(`/words/${id}`)}
      />
      {isCustom && (
        <Button
          {...shape}
          look="quietDanger"
          icon="delete"
          shown={t("common.delete")}
          label={`${t("common.delete")} ${text}`}
          onTap={() => onDelete(word)}
        />
      )}
    </Row>
  );

  return (
    <Entry testID="word-row">
      <Row $gap={0}>
        <Thumbnail label={t("words.preview", { word: text })} onTap={() => onPreview(word)}>
          <Picture word={word} size={TARGET} />
          <Corner>
            <Icon name="speaker" tone="accent" size={16} />
          </Corner>
        </Thumbnail>
        <Fill>
          <CheckRow
            flush
            label={text}
            detail={compact(tags).join(" · ")}
            tone={isOn ? "text" : "soft"}
            checked={isOn}
            onTap={() => dispatch(wordsSwitched({ ids: [id], on: !isOn }))}
          />
        </Fill>
        {/* Where it does not fit, Customize is a tap away, in the preview. */}
        {!isTwoLines && !isNarrow && buttons}
      </Row>
      <Problem>{isMissing && t("picture.missing")}</Problem>
      {isTwoLines && buttons}
    </Entry>
  );
}

const Entry = styled.View`
  padding: 6px 2px 6px 6px;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Thumbnail = styled(Tap)`
  margin-right: 10px;
`;

const Corner = styled.View`
  position: absolute;
  right: -3px;
  bottom: -3px;
  padding: 3px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.card};
`;
