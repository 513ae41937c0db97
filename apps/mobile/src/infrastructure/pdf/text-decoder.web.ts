// Browsers decode every encoding that fontkit asks for.
export {};
