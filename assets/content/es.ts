// Written by `npm run pack` in studio/. Do not edit.
import type { ContentPack } from "../../therapy/contentPack";

export const pack: ContentPack = require("./es.json");

export const audioPacks: Record<string, number> = {
  "es_shared_1": require("./audio/es_shared_1.clips"),
  "es_food_1": require("./audio/es_food_1.clips"),
  "es_food_2": require("./audio/es_food_2.clips"),
  "es_kitchen_1": require("./audio/es_kitchen_1.clips"),
  "es_home_1": require("./audio/es_home_1.clips"),
  "es_home_2": require("./audio/es_home_2.clips"),
  "es_health_1": require("./audio/es_health_1.clips"),
  "es_body_1": require("./audio/es_body_1.clips"),
  "es_clothes_1": require("./audio/es_clothes_1.clips"),
  "es_places_1": require("./audio/es_places_1.clips"),
  "es_transport_1": require("./audio/es_transport_1.clips"),
  "es_nature_1": require("./audio/es_nature_1.clips"),
  "es_animals_1": require("./audio/es_animals_1.clips"),
  "es_leisure_1": require("./audio/es_leisure_1.clips"),
  "es_tools_1": require("./audio/es_tools_1.clips"),
  "es_office_1": require("./audio/es_office_1.clips"),
};
