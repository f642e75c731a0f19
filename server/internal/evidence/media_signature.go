package evidence

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/media"
)

// SignMediaQuery returns query parameters that authorize one file for an hour, without revealing the link's token.
func SignMediaQuery(signingKey string, packageID uuid.UUID, fileName string, now time.Time) url.Values {
	expiresAtUnix := now.Add(media.URLLifetime).Unix()
	return url.Values{
		"expires":   {strconv.FormatInt(expiresAtUnix, 10)},
		"signature": {computeSignature(signingKey, packageID, fileName, expiresAtUnix)},
	}
}

// IsMediaQueryValid reports whether query was signed for this file and has not expired.
func IsMediaQueryValid(signingKey string, packageID uuid.UUID, fileName string, query url.Values, now time.Time) bool {
	expiresAtUnix, err := strconv.ParseInt(query.Get("expires"), 10, 64)
	expectedSignature := computeSignature(signingKey, packageID, fileName, expiresAtUnix)
	return err == nil && now.Unix() <= expiresAtUnix && hmac.Equal([]byte(query.Get("signature")), []byte(expectedSignature))
}

// computeSignature prefixes the message, because session tokens are signed with the same key.
func computeSignature(signingKey string, packageID uuid.UUID, fileName string, expiresAtUnix int64) string {
	mac := hmac.New(sha256.New, []byte(signingKey))
	mac.Write(fmt.Appendf(nil, "evidence-media %s %q %d", packageID, fileName, expiresAtUnix))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
