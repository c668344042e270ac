// Written by `npm run pack` in studio/. Do not edit.
import type { ContentPack } from "../../therapy/contentPack";

export const pack: ContentPack = require("./fr.json");

export const audioPacks: Record<string, number> = {
  "fr_shared_1": require("./audio/fr_shared_1.clips"),
  "fr_shared_2": require("./audio/fr_shared_2.clips"),
  "fr_food_1": require("./audio/fr_food_1.clips"),
  "fr_food_2": require("./audio/fr_food_2.clips"),
  "fr_kitchen_1": require("./audio/fr_kitchen_1.clips"),
  "fr_home_1": require("./audio/fr_home_1.clips"),
  "fr_home_2": require("./audio/fr_home_2.clips"),
  "fr_health_1": require("./audio/fr_health_1.clips"),
  "fr_body_1": require("./audio/fr_body_1.clips"),
  "fr_clothes_1": require("./audio/fr_clothes_1.clips"),
  "fr_places_1": require("./audio/fr_places_1.clips"),
  "fr_transport_1": require("./audio/fr_transport_1.clips"),
  "fr_nature_1": require("./audio/fr_nature_1.clips"),
  "fr_animals_1": require("./audio/fr_animals_1.clips"),
  "fr_leisure_1": require("./audio/fr_leisure_1.clips"),
  "fr_tools_1": require("./audio/fr_tools_1.clips"),
  "fr_office_1": require("./audio/fr_office_1.clips"),
};
