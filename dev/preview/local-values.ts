/** JSON values in localStorage, through which a developer or a test scripts the preview's fakes. */

export function readValue<Value>(key: string, defaultValue: Value): Value {
    const json = localStorage.getItem(key);
    return json === null ? defaultValue : JSON.parse(json);
}

export function writeValue(key: string, value: unknown): void {
    localStorage.setItem(key, JSON.stringify(value));
}
