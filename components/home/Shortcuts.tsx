import { compact } from "es-toolkit/array/compact";
import { router, useNavigation } from "expo-router";
import { useDeferredValue, useEffect, useEffectEvent, useState } from "react";
import styled, { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import {
  selectActiveSession,
  selectHasWords,
  selectListSetup,
  selectPlan,
  selectPool,
  selectUnfinishedWord,
} from "../../store/selectors";
import { beginPractice } from "../../store/sessionActions";
import type { ClientId } from "../../therapy/client";
import { Button } from "../button";
import { Row } from "../layout";

/** The one-tap ways in: the client's own practice, and anything that was left unfinished. */
export function Shortcuts({ clientId }: { clientId: ClientId }) {
  const t = useTexts();
  const { isRoomy } = useTheme().layout;
  const { isFocused } = useNavigation();
  const dispatch = useAppDispatch();
  const setup = useAppSelector((state) => selectListSetup(state, clientId));
  const hasWords = useAppSelector(selectHasWords);
  // Until the words are loaded, a list is taken to hold some that can be practiced.
  const hasList = useAppSelector(
    (state) =>
      selectPlan(state, clientId).wordList.length > 0 &&
      (!hasWords || selectPool(state, clientId, "practice", setup).length > 0)
  );
  // A session that starts here need not wait for its Resume button to be drawn.
  const paused = useDeferredValue(useAppSelector((state) => selectActiveSession(state)?.part));
  const draftId = useAppSelector((state) => selectUnfinishedWord(state, clientId));

  async function startList(): Promise<void> {
    await dispatch(beginPractice(setup));
    router.push("/session/practice");
  }

  const [wasTappedEarly, setTappedEarly] = useState(false);
  const answerEarlyTap = useEffectEvent(() => hasList && isFocused() && startList());
  useEffect(() => {
    if (wasTappedEarly && hasWords) {
      void answerEarlyTap();
    }
  }, [wasTappedEarly, hasWords]);

  const shortcuts = compact([
    draftId &&
      ({
        look: "chosen",
        icon: "edit",
        label: t("home.finishWord"),
        onTap: () => router.push(`/words/${draftId}`),
      } as const),
    paused &&
      ({
        look: "chosen",
        icon: "again",
        label: t("home.resume", { part: t(`parts.${paused}`) }),
        onTap: () => router.push(`/session/${paused}`),
      } as const),
    hasList &&
      ({
        look: "primary",
        hero: true,
        icon: "play",
        label: t("home.startList"),
        onTap: hasWords ? startList : () => setTappedEarly(true),
      } as const),
  ]);

  return (
    shortcuts.length > 0 && (
      <Strip>
        {shortcuts.map((shortcut) => (
          <Button
            key={shortcut.icon}
            grow={1}
            stacked={shortcuts.length > 1 && !isRoomy}
            {...shortcut}
          />
        ))}
      </Strip>
    )
  );
}

const Strip = styled(Row)`
  align-items: stretch;
  min-height: ${({ theme }) => (theme.layout.isTight ? 64 : 92)}px;
`;
