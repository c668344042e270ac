export { Button, type ButtonLook } from "./Button";
