import { Redirect, useLocalSearchParams } from "expo-router";

import { WordEditor } from "../../components/word-editor";
import { useAppSelector } from "../../hooks/useStore";
import { selectWordsById } from "../../store/selectors";
import { NEW_WORD } from "../../store/words";

export default function WordRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const word = useAppSelector((state) => selectWordsById(state)[id]);
  return word?.id === id || id === NEW_WORD ? <WordEditor word={word} /> : <Redirect href="/" />;
}
