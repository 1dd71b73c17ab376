"""Importing this package registers every table on Base.metadata."""

import asfound.models.auth
import asfound.models.client
import asfound.models.credit
import asfound.models.delivery
import asfound.models.entitlement
import asfound.models.membership
import asfound.models.photo
import asfound.models.rate_limit
import asfound.models.report
import asfound.models.user
import asfound.models.workspace
import asfound.models.zone
