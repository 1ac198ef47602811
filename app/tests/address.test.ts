import { originOf } from "api/address";

test.each([
  [" Scooter.Example.com/ ", "https://scooter.example.com"],
  ["HTTPS://scooter.example.com:8443/vehicles/1", "https://scooter.example.com:8443"],
  ["192.168.1.20:8080", "http://192.168.1.20:8080"],
  ["https://192.168.1.20", "https://192.168.1.20"],
  ["http://172.31.0.1", "http://172.31.0.1"],
  ["localhost:8080", "http://localhost:8080"],
  ["garage.local", "http://garage.local"],
  ["[::1]:8080", "http://[::1]:8080"],
])("%j is the server %s", (typed, origin) => {
  expect(originOf(typed)).toBe(origin);
});

test.each([
  ["http://scooter.example.com", "address_insecure"],
  ["http://172.32.0.1", "address_insecure"],
  ["http://10.0.0.1.example.com", "address_insecure"],
  ["http://localhost.example.com", "address_insecure"],
  ["https://bank.example.com@scooter.example.com", "address_invalid"],
  ["ftp://scooter.example.com", "address_invalid"],
  ["two words", "address_invalid"],
  ["", "address_invalid"],
])("%j is refused as %s", (typed, code) => {
  expect(() => originOf(typed)).toThrow(code);
});
